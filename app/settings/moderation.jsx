import AbuseReportCard from '../../components/moderation/AbuseReportCard';
import { EmptyState, ListBody, Screen } from '../../components/ui';
import { useModeratorReports } from '../../hooks/useModeration';

export default function ModerationScreen() {
  const reports = useModeratorReports();
  return (
    <Screen title="Moderation">
      <ListBody
        result={reports}
        renderItem={(report) => <AbuseReportCard report={report} canSuspend />}
        emptyState={
          <EmptyState icon="shield-checkmark" title="All clear" message="No reports are waiting." />
        }
      />
    </Screen>
  );
}
