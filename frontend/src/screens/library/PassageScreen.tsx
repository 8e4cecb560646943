import { creditOf } from '@chalkpack/core/cite/credit';
import { getPassage, type Passage } from '@chalkpack/core/library/passage';
import type { CitedSource } from '@chalkpack/schemas/records/ask';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Group, Section, Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSetting } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { usePackQuery } from '../../hooks/usePackQuery';
import { useServices } from '../../hooks/useServices';
import { KeepActions } from '../shared/KeepActions';
import { NeedsPack } from '../shared/NeedsPack';
import { LessonText } from './LessonText';
import { Unlisted } from './LibraryFrame';
import { NextTopic } from './NextTopic';
import { shelfName } from './shelfName';

/** `kept` is what an answer saved of the passage, shown if the pack no longer has it. */
export function PassageScreen({
  route,
}: StaticScreenProps<{ id: string; kept?: CitedSource }>): ReactNode {
  const { id, kept } = route.params;
  const reader = useSetting('gradeBand');
  const hasPack = usePack().db !== null;
  const query = usePackQuery([id, reader], (db) => getPassage(db, id, reader));
  if (query.data) {
    return (
      <Screen title="Library">
        <Reader passage={query.data} />
      </Screen>
    );
  }
  return (
    <Screen title="Library">
      <NeedsPack message="Install the knowledge pack to read this.">
        <Unlisted query={query}>
          <Notice
            message="This topic is not in your library now."
            detail="The pack was updated, or the topic is for older grades."
          />
        </Unlisted>
      </NeedsPack>
      {kept && !(hasPack && query.loading) && (
        <Section title="Saved with your answer">
          <Text size="heading">{kept.title}</Text>
          <Text size="large">{kept.excerpt}</Text>
          <Text size="small" tone="soft">
            {kept.credit}
          </Text>
        </Section>
      )}
    </Screen>
  );
}

function Reader({ passage }: { passage: Passage }): ReactNode {
  const { title, body, text, source } = passage;
  return (
    <>
      <Text role="heading" aria-level={2} size="title">
        {title}
      </Text>
      <Wrap>
        <Badge label={shelfName(passage)} />
      </Wrap>
      <LessonText>{body}</LessonText>
      <Wrap>
        <KeepActions
          title={title}
          body={`${text}\n\n${creditOf(source)}`}
          source="import"
          spoken={`${title}. ${text}`}
        />
      </Wrap>
      <NextTopic after={passage} />
      <Section title="Where this is from">
        <Group>
          <Credit title="Source" detail={source.name} url={source.url} />
          <Credit title="License" detail={source.licence} url={source.licenceUrl} />
        </Group>
      </Section>
    </>
  );
}

function Credit({
  url,
  title,
  detail,
}: {
  title: string;
  detail: string;
  url: string | null;
}): ReactNode {
  const { openLink } = useServices();
  if (!url) return <Row title={title} detail={detail} />;
  return (
    <Row
      role="link"
      title={title}
      detail={`${detail}\n${url}`}
      mark={<Icon name="open-outline" size={18} tone="soft" />}
      onPress={() => openLink(url)}
    />
  );
}
