import { creditApi, isOutOfCredits } from '@aiteam/contract/credits';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, size, space, tint } from '@/theme';
import { openCreditWall } from './WallSheet';

/** Stays for as long as the workspace is out of credits, and opens the wall. */
export function CreditBanner({ workspaceId }: { workspaceId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOut = useApi(creditApi.get, { params: { id: workspaceId }, select: isOutOfCredits }).data;
  if (!isOut) return null;
  return (
    <Pressable
      aria-label={t('credits.banner')}
      feedback="fade"
      onPress={openCreditWall}
      style={styles.banner}
    >
      <Icon name="wallet-outline" tone="warning" size={16} />
      <Text variant="small" style={styles.text}>
        {t('credits.banner')}
      </Text>
      <Icon name="chevron-forward" tone="secondary" size={16} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: tint(colors.warning),
  },
  text: { flex: 1 },
}));
