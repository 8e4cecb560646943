import type { StarredWord } from '@chalkpack/schemas/records/words';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { useOpenWord } from './useOpenWord';
import { useRemoveStar } from './useRemoveStar';

export function StarredRow({ star }: { star: StarredWord }): ReactNode {
  const openWord = useOpenWord();
  const removeStar = useRemoveStar();
  return (
    <Row
      title={star.word}
      detail={star.meaning}
      detailLines={2}
      onPress={() => openWord(star.word)}
      after={
        <IconButton
          kind="plain"
          icon="star"
          label={`Remove the star from ${star.word}`}
          onPress={() => removeStar(star)}
        />
      }
    />
  );
}
