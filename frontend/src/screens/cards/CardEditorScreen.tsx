import { CARD_COLOURS } from '@chalkpack/core/share/colours';
import {
  ABOUT_LIMIT,
  cardDetails,
  NICKNAME_LIMIT,
  type CardDetails,
} from '@chalkpack/schemas/records/sharing';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { saveMyCard, selectMyCard } from '../../state/cards';
import { CardFace } from './CardFace';
import { ColourField, GradeField, SubjectFields } from './cardFields';

const BLANK = { nickname: '', subjects: [], favourite: '', about: '', colour: CARD_COLOURS.Purple };

export function CardEditorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useForm<CardDetails>({
    resolver: zodResolver(cardDetails),
    defaultValues: useAppSelector(selectMyCard) ?? BLANK,
  });
  const preview = useWatch({ control, compute: (values: CardDetails) => values });
  const guard = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  const save = handleSubmit(
    (details) => {
      dispatch(saveMyCard(details));
      guard.leave();
    },
    // These two cannot take the focus, and may be scrolled out of sight.
    ({ grade, subjects }) => {
      const message = (grade ?? subjects)?.message;
      if (message) showToast(message);
    },
  );

  return (
    <Screen title="Edit My Card" footer={<Button label="Save" onPress={() => save()} />}>
      <CardFace card={preview} />
      <ColourField control={control} />
      <FormField
        control={control}
        name="nickname"
        label="Nickname"
        limit={NICKNAME_LIMIT}
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="about"
        label="About me"
        limit={ABOUT_LIMIT}
        multiline
        numberOfLines={3}
      />
      <Text size="small" tone="soft">
        Anyone who scans your card can read it. Leave out your full name, address and phone number.
      </Text>
      <GradeField control={control} />
      <SubjectFields control={control} />
      {guard.question}
    </Screen>
  );
}
