import { gradeName, subjectsOn } from '@chalkpack/core/share/cards';
import { inksFor } from '@chalkpack/core/share/colours';
import type { CardDetails, CardGrade } from '@chalkpack/schemas/records/sharing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { corner, space } from '../../theme/measures';

/** Longer nicknames are set smaller, so that a word is not split on a small phone. */
const LONG_NAME = 12;

/** A card that is still being made has no grade. */
type Face = Omit<CardDetails, 'grade'> & { grade?: CardGrade };

export function CardFace({ card }: { card: Face }): ReactNode {
  const inks = inksFor(card.colour);
  const ink = { color: inks.text };
  const subjects = subjectsOn([card]);
  const pill = (text: string, spoken?: string): ReactNode => (
    <View
      key={text}
      accessible
      role="group"
      aria-label={spoken ?? text}
      style={[styles.pill, { backgroundColor: inks.label }]}
    >
      <Text size="label" bold style={ink}>
        {text}
      </Text>
    </View>
  );
  return (
    <View style={[styles.card, { backgroundColor: card.colour }]}>
      <Wrap>
        <Text
          size={card.nickname.length > LONG_NAME ? 'heading' : 'display'}
          style={[styles.name, ink]}
        >
          {card.nickname.trim() || 'Your nickname'}
        </Text>
        {card.grade && pill(gradeName(card.grade))}
      </Wrap>
      {card.about.trim() !== '' && <Text style={ink}>{card.about.trim()}</Text>}
      {subjects.length > 0 && (
        <Wrap>
          {subjects.map((name) =>
            name === card.favourite ? pill(`★ ${name}`, `Favorite subject: ${name}`) : pill(name),
          )}
        </Wrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: space.md, borderRadius: corner.xl, overflow: 'hidden' },
  name: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 2, borderRadius: corner.lg },
});
