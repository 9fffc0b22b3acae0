import type { Run, RunRef } from '@aiteam/contract/runs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { navigate } from '@/navigation/navigate';
import { openProfileCard } from '@/screens/presence/ProfileCard';
import { space } from '@/theme';
import { SmallLink } from './SmallLink';

type Owner = Pick<Run, 'workspaceId' | 'agentId'>;

const openAgent = (_: string, { workspaceId, agentId }: Owner): void =>
  navigate('Agent', { workspaceId, agentId });

const KINDS: Record<RunRef['kind'], { icon: IconName; open: (id: string, run: Owner) => void }> = {
  channel: {
    icon: 'chatbubbles-outline',
    open: (channelId, { workspaceId }) => navigate('Channel', { workspaceId, channelId }),
  },
  task: {
    icon: 'checkbox-outline',
    open: (taskId, { workspaceId }) => navigate('Task', { workspaceId, taskId }),
  },
  member: { icon: 'person-outline', open: (id) => openProfileCard(id) },
  skill: {
    icon: 'extension-puzzle-outline',
    open: (name, { workspaceId }) => navigate('Skill', { workspaceId, name }),
  },
  file: {
    icon: 'document-text-outline',
    open: (fileId, { workspaceId }) => navigate('AgentFile', { workspaceId, fileId }),
  },
  computer: { icon: 'desktop-outline', open: openAgent },
};

/** Links to what a step drew on or touched. */
export function StepRefs({ refs, run }: { refs: RunRef[]; run: Owner }): ReactElement {
  return (
    <View style={styles.refs}>
      {refs.map(({ kind, id, label, detail }) => (
        <SmallLink
          key={[kind, id, detail].join()}
          icon={KINDS[kind].icon}
          label={[kind === 'channel' ? `#${label}` : label, detail].filter(Boolean).join(' · ')}
          onPress={() => KINDS[kind].open(id, run)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ refs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg } });
