import { formatDayHeading } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { CloseAccountRow } from '../../components/closing/CloseAccountRow';
import { PagedList, Placeholder, Screen } from '../../components/common';
import { NoticeRow } from '../../components/notices/NoticeRow';
import { NotificationsOff } from '../../components/notices/NotificationsOff';
import { Rows } from '../../components/ui';
import { useToday } from '../../hooks/useBankTime';
import { useInbox } from '../../hooks/useNotices';

export function NoticesScreen() {
  const today = useToday();
  const { reading, isNew } = useInbox();
  const latestOffer = reading.data?.find(({ offersClosing }) => offersClosing);
  return (
    <Screen title="Notices" scrolls={false}>
      <PagedList
        reading={reading}
        what="your notices"
        header={<NotificationsOff />}
        headingOf={({ raisedAt }) => formatDayHeading(ukDate(raisedAt), today)}
        renderItem={notice => {
          const row = <NoticeRow notice={notice} isNew={isNew(notice)} />;
          if (notice !== latestOffer) return row;
          return (
            <Rows>
              {row}
              <CloseAccountRow crowded />
            </Rows>
          );
        }}
        empty={
          <Placeholder
            icon="notifications-none"
            title="No notices yet"
            text="We'll tell you here before your first fee, and whenever a price changes."
          />
        }
      />
    </Screen>
  );
}
