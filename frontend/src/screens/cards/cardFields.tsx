import { gradeName, subjectsOn } from '@chalkpack/core/share/cards';
import { CARD_COLOURS } from '@chalkpack/core/share/colours';
import { CARD_GRADES, type CardDetails } from '@chalkpack/schemas/records/sharing';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldError } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Section, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/store';
import { selectSubjects } from '../../state/subjects';
import { ColourDot } from './ColourDot';
import { PickerChip } from './PickerChip';

interface Props {
  control: Control<CardDetails>;
}

export function ColourField({ control }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: 'colour' }).field;
  return (
    <Wrap role="radiogroup" aria-label="Color" style={styles.swatches}>
      {Object.entries(CARD_COLOURS).map(([name, colour]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.swatch}
        >
          <ColourDot colour={colour} mark={colour === value ? '✓' : ''} />
        </Touchable>
      ))}
    </Wrap>
  );
}

export function GradeField({ control }: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'grade' });
  return (
    <Section title="Grade">
      <Problem error={fieldState.error} />
      <Wrap role="radiogroup" aria-label="Grade">
        {CARD_GRADES.map((grade) => (
          <Chip
            key={grade}
            role="radio"
            label={grade}
            aria-label={gradeName(grade)}
            selected={grade === value}
            onPress={() => onChange(grade)}
          />
        ))}
      </Wrap>
    </Section>
  );
}

export function SubjectFields({ control }: Props): ReactNode {
  const {
    field: { value: chosen, onChange: choose },
    fieldState,
  } = useController({ control, name: 'subjects' });
  const { value: favourite, onChange: favour } = useController({
    control,
    name: 'favourite',
  }).field;
  // A subject that was renamed or deleted stays on offer while it is on the card.
  const [first] = useState(chosen);
  const names = useAppSelector(selectSubjects).map(({ name }) => name);

  function toggle(name: string): void {
    choose(chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name]);
    if (name === favourite) favour('');
  }

  return (
    <>
      <Section title="Subjects">
        <Problem error={fieldState.error} />
        <Wrap>
          {subjectsOn([{ favourite: '', subjects: [...first, ...names] }]).map((name) => (
            <Chip
              key={name}
              label={name}
              selected={chosen.includes(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </Wrap>
      </Section>
      {chosen.length > 0 && (
        <Section title="Favorite subject">
          <Wrap>
            <PickerChip
              label="Favorite subject"
              none="No favorite"
              options={chosen}
              value={favourite || null}
              onChange={(name) => favour(name ?? '')}
            />
          </Wrap>
        </Section>
      )}
    </>
  );
}

function Problem({ error }: { error?: FieldError }): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" size="small" tone="bad">
      {error.message}
    </Text>
  );
}

const styles = StyleSheet.create({
  swatches: { columnGap: 0 },
  swatch: { width: '20%', alignItems: 'center' },
});
