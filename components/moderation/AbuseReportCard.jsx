import { router } from 'expo-router';
import { getPlayerPath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { usePlayerSummary } from '../../hooks/usePlayers';
import { ActionButton, AppText, Button, Card, ConfirmTrigger } from '../ui';

export default function AbuseReportCard({ report, canSuspend }) {
  const { gamerTag } = usePlayerSummary(report.subjectId);
  const removal = report.messageId
    ? { label: 'Delete message', message: 'The message is deleted for everyone.' }
    : {
        label: 'Clear profile',
        message: 'Their picture, bio, in-game ID and stream link are removed.',
      };

  const renderDecision = (outcome, { label, message }) => (
    <ConfirmTrigger
      label={label}
      variant="softDanger"
      isCompact
      confirmation={{
        title: `${label}?`,
        message,
        confirmLabel: 'Confirm',
        action: 'resolveAbuseReport',
        input: { reportId: report.id, outcome },
      }}
    />
  );
  return (
    <Card>
      <AppText variant="strong">
        {report.messageId ? 'Message from' : 'Profile of'} {gamerTag}
      </AppText>
      {report.excerpt !== '' && (
        <AppText style={tw`rounded-xl bg-gray-100 p-3`}>{report.excerpt}</AppText>
      )}
      <AppText variant="meta">Reason: {report.reason}</AppText>
      {renderDecision('remove', removal)}
      {canSuspend &&
        renderDecision('suspend', {
          label: 'Suspend account',
          message: `${removal.message} ${gamerTag} leaves every tournament and can no longer play or post.`,
        })}
      <ActionButton
        label="Dismiss"
        variant="secondary"
        isCompact
        action="resolveAbuseReport"
        input={{ reportId: report.id, outcome: 'dismiss' }}
      />
      <Button
        label="View profile"
        variant="link"
        onPress={() => router.push(getPlayerPath(report.subjectId))}
      />
    </Card>
  );
}
