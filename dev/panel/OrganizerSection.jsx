import AppText from '@meguri/mobile/src/components/AppText';
import Button from '@meguri/mobile/src/components/Button';
import Notice from '@meguri/mobile/src/components/Notice';
import { spacing } from '@meguri/mobile/src/constants/theme';
import { useMutation, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { fetchPendingApplications, listNextSteps, runStep } from './organizerSteps';
import PanelSection from './PanelSection';

export default function OrganizerSection({ adapters }) {
  const query = useQuery({
    queryKey: ['pendingApplications'],
    queryFn: () => fetchPendingApplications(adapters),
  });
  const mutation = useMutation({
    mutationFn: (variables) => runStep(adapters, variables),
    onSettled: () => query.refetch(),
  });
  const error = mutation.error ?? query.error;

  return (
    <PanelSection
      title="Bank and organizer"
      description="Advances your applications through the organizer's endpoints."
    >
      {error && <Notice tone="danger" icon="alert-circle" message={error.message} />}
      {query.data?.length === 0 && (
        <Notice message="Submit an application in the app, then come back here." />
      )}
      {query.data?.map((application) => (
        <View key={application.id} style={styles.row}>
          <AppText variant="bodyStrong" style={styles.eventName}>
            {application.event.name}
          </AppText>
          {listNextSteps(application).map((step) => (
            <Button
              key={step.label}
              isCompact
              variant="secondary"
              label={step.label}
              disabled={mutation.isPending}
              onPress={() => mutation.mutate({ step, application })}
            />
          ))}
        </View>
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  eventName: { flex: 1 },
});
