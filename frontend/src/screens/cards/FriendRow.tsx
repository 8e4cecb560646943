import { gradeName, subjectsOn } from '@chalkpack/core/share/cards';
import { firstCharacters } from '@chalkpack/core/text/cut';
import type { ShareCard } from '@chalkpack/schemas/records/sharing';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { DeleteDialog, Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { useAppDispatch } from '../../hooks/store';
import { commit, remove } from '../../state/records';
import { CardFace } from './CardFace';
import { ColourDot } from './ColourDot';

export function FriendRow({ card }: { card: ShareCard }): ReactNode {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<'card' | 'delete' | null>(null);
  const close = (): void => setShown(null);
  return (
    <>
      <Row
        title={card.nickname}
        detail={[gradeName(card.grade), ...subjectsOn([card])].join(' · ')}
        detailLines={2}
        leading={
          <ColourDot colour={card.colour} mark={firstCharacters(card.nickname, 1).toUpperCase()} />
        }
        onPress={() => setShown('card')}
        after={
          <IconButton
            icon="trash-outline"
            label={`Delete ${card.nickname}`}
            onPress={() => setShown('delete')}
          />
        }
      />
      {shown === 'card' && (
        <Dialog title="Friend’s card" closeLabel="Close" onClose={close}>
          <CardFace card={card} />
        </Dialog>
      )}
      {shown === 'delete' && (
        <DeleteDialog
          title={`Delete ${card.nickname}’s card?`}
          message="To get it back, you would scan their code again."
          onClose={close}
          onDelete={() => dispatch(commit(remove('shareCards', card.id)))}
        />
      )}
    </>
  );
}
