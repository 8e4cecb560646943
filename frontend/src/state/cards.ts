import { Refusal } from '@chalkpack/core/refusal';
import { cardCode } from '@chalkpack/core/share/code';
import type { SharedCard } from '@chalkpack/schemas/qr';
import type { CardDetails, ShareCard } from '@chalkpack/schemas/records/sharing';
import { createSelector } from '@reduxjs/toolkit';
import { commit, put } from './records';
import type { AppState, Thunk } from './store';

export const OWN_CARD = 'This is your own card.';

export function selectMyCard(state: AppState): ShareCard | undefined {
  return state.records.shareCards.find(({ isMine }) => isMine);
}

/** The last one scanned comes first. */
export const selectFriends = createSelector(
  (state: AppState) => state.records.shareCards,
  (cards) =>
    cards
      .filter(({ isMine }) => !isMine)
      .sort((a, b) => Date.parse(b.importedAt ?? '') - Date.parse(a.importedAt ?? '')),
);

/** The card keeps its id through every edit, so that a friend's rescan replaces their copy. */
export function saveMyCard(details: CardDetails): Thunk {
  return (dispatch, getState, { services }) => {
    const card = { ...details, id: selectMyCard(getState())?.id ?? services.newId() };
    if (cardCode(card) === null)
      throw new Refusal(
        'This card is too full for a QR code. Shorten “About me” or choose fewer subjects.',
      );
    dispatch(commit(put('shareCards', { ...card, isMine: true, importedAt: null })));
  };
}

export function importCard(card: SharedCard): Thunk {
  return (dispatch, getState, { services }) => {
    if (card.id === selectMyCard(getState())?.id) throw new Refusal(OWN_CARD);
    const importedAt = services.now().toISOString();
    dispatch(commit(put('shareCards', { ...card, isMine: false, importedAt })));
  };
}
