import { TemplateTopic, type AgentTemplate } from '@aiteam/contract/templates';
import { matchesQuery } from '@aiteam/contract/text';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { NoMatches } from '@/components/EmptyState';
import { openSheet } from '@/components/layers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { space } from '@/theme';
import { NewAgentSheet } from './NewAgentSheet';
import { TemplateCard } from './TemplateCard';
import { useTemplates } from './useTemplates';

const MIN_CELL_WIDTH = 280 + space.md;
const MAX_COLUMNS = 3;

const searchableText = ({ name, role, description, skillSummaries }: AgentTemplate): string =>
  [name, role, description, ...skillSummaries.map(({ title }) => title)].join(' ');

function TemplateGrid({
  templates,
  onPick,
}: {
  templates: AgentTemplate[];
  onPick: (template: AgentTemplate) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const columns = Math.max(1, Math.min(MAX_COLUMNS, Math.floor(width / MIN_CELL_WIDTH)));
  if (templates.length === 0) return <NoMatches />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
      <Text variant="small" tone="secondary" aria-live="polite">
        {t('templates.count', { count: templates.length })}
      </Text>
      <View
        testID="templates"
        style={styles.grid}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 &&
          templates.map((template) => (
            <View key={template.id} style={[styles.cell, { width: Math.floor(width / columns) - 1 }]}>
              <TemplateCard template={template} onPress={() => onPick(template)} />
            </View>
          ))}
      </View>
    </ScrollView>
  );
}

export default function TemplatesScreen({ workspaceId }: RouteParams['Templates']): ReactElement {
  const { t } = useTranslation();
  const templates = useTemplates();
  const [search, setSearch] = useState('');
  const [topic, setTopic] = useState<TemplateTopic>();

  const startFrom = (template?: AgentTemplate): void =>
    openSheet((close) => <NewAgentSheet workspaceId={workspaceId} template={template} onClose={close} />);
  const matches = (template: AgentTemplate): boolean =>
    (!topic || template.topic === topic) && matchesQuery(searchableText(template), search);

  return (
    <Screen
      title={t('templates.title')}
      ground="page"
      actions={<Button variant="plain" label={t('templates.startBlank')} onPress={() => startFrom()} />}
    >
      <View style={styles.search}>
        <SearchField label={t('templates.search')} onChangeText={setSearch} />
      </View>
      <ChipRow onClear={topic && (() => setTopic(undefined))}>
        {TemplateTopic.options.map((option) => (
          <Chip
            key={option}
            label={t(`templates.topics.${option}`)}
            selected={option === topic}
            onPress={() => setTopic(option === topic ? undefined : option)}
          />
        ))}
      </ChipRow>
      <QueryView query={templates}>
        {({ items }) => <TemplateGrid templates={items.filter(matches)} onPick={startFrom} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: space.lg, paddingBottom: space.xs },
  results: { padding: space.lg, paddingTop: space.xs, gap: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
