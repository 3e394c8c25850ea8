import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KindName } from '@/hotspot/members/logins/login-kind';
import { nameOf, stateOf, type Member } from '@/hotspot/members/member';
import type { WallTime } from '@/routeros/values/wall-time';
import { useFormat } from '@/ui/format/use-format';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/lists/list-row';
import { Text } from '@/ui/text';
import { StateBadge } from './state-badge';

const AT_THE_END = { alignItems: 'flex-end', maxWidth: '100%' } as const;

interface Props {
  member: Member;
  today: WallTime;
  online?: boolean;
  onOpen: (kind: KindName, id: string) => void;
}

export const MemberRow = memo(function MemberRow({ member, today, online, onOpen }: Props): ReactNode {
  const { t } = useTranslation('members');
  const date = useFormat().wallTime(member.period.due, 'date');
  return (
    <ListRow
      title={nameOf(member)}
      subtitle={`${t('dueOn', { date })}\n${member.plan} · ${t(`kinds.${member.kind}`)}`}
      trailing={
        <Column gap="xs" style={AT_THE_END}>
          <StateBadge state={stateOf(member, today)} />
          {online && (
            <Text kind="tiny" color="good">
              {t('states.online')}
            </Text>
          )}
        </Column>
      }
      onPress={() => onOpen(member.kind, member.login.id)}
    />
  );
});
