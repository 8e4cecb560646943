import type { Random, SqlReader } from '@chalkpack/core/ports';
import type { Mark } from '@chalkpack/core/practice/round';
import type { GradeBand } from '@chalkpack/schemas/school';
import type { ComponentType } from 'react';
import type { AppState, Thunk } from '../state/store';
import type { Pastel } from '../theme/palettes';

export interface SetupProps<Options> {
  options: Options;
  onChange: (options: Options) => void;
}

export interface CardProps<Item> {
  item: Item;
  /** Null until the card is answered. */
  right: boolean | null;
  onAnswer: (right: boolean) => void;
  /** Moves on without waiting for Next. */
  onNext: () => void;
}

/** An item in a few words, for the verdict and the summary. */
export interface Recap {
  prompt: string;
  answer: string | number;
  /** The lesson or the dictionary entry that says more. */
  passageId?: string | null;
  word?: string;
}

export interface Dealer {
  state: AppState;
  band: GradeBand;
  random: Random;
  now: Date;
  /** Refuses when there is no pack. */
  pack: () => SqlReader;
}

/** All that the shared start, round and summary need to know about an activity. */
export interface Activity<Options = unknown, Item = unknown> {
  title: string;
  emoji: string;
  ground: Pastel;
  /** The line under its name in a list. */
  detail: (state: AppState) => string;
  /** How to play. Without it, `Setup` has the start screen to itself. */
  rules?: string;
  needsPack?: boolean;
  /** The start screen offers the grade band. */
  byBand?: boolean;
  /** A missed card gets a second try later in the round. */
  repeatsMisses?: boolean;
  /** A right answer brings the next card at once, and the card's keys stay in place. */
  drill?: boolean;
  options: Options;
  /** A list to choose from, on a screen of its own before the start. */
  Menu?: ComponentType<Pick<SetupProps<Options>, 'onChange'>>;
  Setup?: ComponentType<SetupProps<Options>>;
  Card: ComponentType<CardProps<Item>>;
  deal: (dealer: Dealer, options: Options) => Item[] | Promise<Item[]>;
  recap: (item: Item) => Recap;
  openingStreak?: (state: AppState, options: Options) => number;
  /** Saves whatever the activity itself remembers of an answer. */
  keep?: (answer: Mark & { item: Item; score: number }, options: Options) => Thunk;
}

/** Checks that an activity's parts fit each other, then hides their types, so one list can hold all. */
export function defineActivity<Options, Item>(activity: Activity<Options, Item>): Activity {
  return activity as unknown as Activity;
}
