import type { ImportChoice, SkillPreview } from '@aiteam/contract/skill-library';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, space } from '@/theme';
import { AsksSection } from '../AsksSection';
import { BodySection } from '../BodySection';
import { FileList } from '../files/FilesSection';

interface Props {
  preview: SkillPreview;
  /** The only skill of its upload. */
  isAlone: boolean;
  choice: ImportChoice;
  onChoose: (choice: ImportChoice) => void;
}

export function PreviewCard({ preview, isAlone, choice, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(isAlone);
  const { name, writtenName, modelDescription, clash, license, asks, body, files } = preview;
  const hasNamesake = clash === 'taken' || clash === 'replaceable';
  const options: { value: ImportChoice; label: string }[] = [
    { value: 'add', label: t(hasNamesake ? 'skills.importing.keepBoth' : 'skills.import') },
    ...(clash === 'replaceable' ? [{ value: 'replace' as const, label: t('skills.importing.replace') }] : []),
    ...(isAlone ? [] : [{ value: 'skip' as const, label: t('skills.importing.skip') }]),
  ];
  const notes = [
    writtenName && t('skills.importing.renamed', { name: writtenName }),
    license && t('skills.license', { license }),
  ];

  return (
    <View role="group" aria-label={name} style={[styles.skill, !isAlone && styles.parted]}>
      <View style={styles.about}>
        <Text variant="subheading">{name}</Text>
        <Text numberOfLines={open ? undefined : 3}>{modelDescription}</Text>
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="small" tone="secondary" numberOfLines={3}>
            {note}
          </Text>
        ))}
      </View>
      {clash === 'same' && <Notice text={t('skills.importing.same')} />}
      {hasNamesake && <Notice tone="warning" text={t('skills.importing.taken')} />}
      {options.length > 1 && <Segmented label={name} options={options} value={choice} onChange={onChoose} />}
      {(open || choice !== 'skip') && <AsksSection asks={asks} />}
      {open ? (
        <>
          <FileList files={files} />
          <BodySection body={body} />
        </>
      ) : (
        <Button variant="plain" label={t('skills.importing.read')} onPress={() => setOpen(true)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  skill: { gap: space.md },
  parted: { paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.border },
  about: { gap: space.xs },
}));
