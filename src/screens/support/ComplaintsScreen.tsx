import { type Complaint, TOPIC_LABELS } from '../../../domain/support/complaints';
import { formatDate } from '../../../domain/time/format';
import { PagedList, Placeholder, Screen } from '../../components/common';
import { complaintStatus } from '../../components/support/complaintLook';
import { Row } from '../../components/ui';
import { useComplaints } from '../../hooks/useComplaints';
import type { ScreenProps } from '../../types/navigation';

const timing = ({ finalResponse, dueOn }: Complaint) =>
  finalResponse
    ? `answered ${formatDate(finalResponse.sentOn)}`
    : `answer due by ${formatDate(dueOn)}`;

export function ComplaintsScreen({ navigation }: ScreenProps<'Complaints'>) {
  return (
    <Screen isHelp title="Your complaints" scrolls={false}>
      <PagedList
        reading={useComplaints()}
        what="your complaints"
        renderItem={complaint => (
          <Row
            title={TOPIC_LABELS[complaint.topic]}
            subtitle={`${complaint.reference} · ${timing(complaint)}`}
            status={complaintStatus(complaint)}
            onPress={() => navigation.navigate('Complaint', { complaintId: complaint.id })}
          />
        )}
        empty={
          <Placeholder
            icon="flag"
            title="No complaints"
            text="If something goes wrong, you can make one from Help."
          />
        }
      />
    </Screen>
  );
}
