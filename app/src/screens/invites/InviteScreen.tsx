import { inviteApi } from '@aiteam/contract/invites';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCode, useApi } from '@/api';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { errorText } from '@/i18n/errorText';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { Doorway } from '@/screens/auth/Doorway';
import { SignInButtons } from '@/screens/auth/SignInButtons';
import { useSession } from '@/state/session';
import { space } from '@/theme';
import { acceptInvite, showOutcome } from './acceptInvite';

const leave = () => switchTo('Workspaces', {});

export default function InviteScreen({ token }: RouteParams['Invite']): ReactElement {
  const { t } = useTranslation();
  const me = useSession(({ session }) => session?.user);
  const preview = useApi(inviteApi.preview, { params: { token }, persist: false });
  const accept = useMutation({ mutationFn: acceptInvite, onSuccess: showOutcome });

  if (hasCode(preview.error, 'not_found', 'invite_expired', 'invalid_input')) {
    const reason = preview.error.code === 'invite_expired' ? errorText(preview.error) : t('invites.unknown');
    return (
      <Doorway
        emblem={<Icon name="unlink-outline" size={64} />}
        title={t('invites.unusableTitle')}
        message={reason}
      >
        <Button label={t('invites.continue')} onPress={leave} />
      </Doorway>
    );
  }
  if (!preview.data) {
    return (
      <Doorway emblem={<Icon name="mail-open-outline" size={64} />} title={t('invites.title')}>
        <QueryView query={preview} skeleton={<Skeleton rows={2} />}>
          {() => null}
        </QueryView>
      </Doorway>
    );
  }

  const { workspaceName, invitedBy } = preview.data;
  return (
    <Doorway
      emblem={<Avatar square size={80} name={workspaceName} />}
      title={t('invites.joinNamed', { workspace: workspaceName })}
      message={t(me ? 'invites.invitedBy' : 'invites.signInFirst', { name: invitedBy })}
    >
      {me ? (
        <View style={styles.choices}>
          {accept.error && <Notice tone="error" text={errorText(accept.error)} />}
          <Button label={t('invites.join')} busy={accept.isPending} onPress={() => accept.mutate(token)} />
          <Button variant="secondary" label={t('invites.notNow')} onPress={leave} />
          <Text variant="small" tone="secondary" center>
            {t('workspaces.signedInAs', { name: me.displayName })}
          </Text>
        </View>
      ) : (
        <SignInButtons invite={token} />
      )}
    </Doorway>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md } });
