import BlockedCirclePanel from '../../../components/BlockedCirclePanel';
import CheckPanel from '../../../components/CheckPanel';
import Screen from '../../../components/Screen';
import ScreenContent from '../../../components/ScreenContent';
import ScreenHeader from '../../../components/ScreenHeader';
import { useCircleBlock } from '../../../hooks/useBlocks';
import ChecklistErrorNotice from '../ChecklistErrorNotice';
import CircleContent from './CircleContent';
import CircleFooter from './CircleFooter';
import CircleMenu from './CircleMenu';
import CircleSummary from './CircleSummary';
import NeighborButtons from './NeighborButtons';
import OtherDayLinks from './OtherDayLinks';

export default function CircleDetailView({ catalog, entry }) {
  const { event } = catalog;
  const block = useCircleBlock(entry.circleId);

  return (
    <Screen>
      <ScreenHeader>
        <NeighborButtons catalog={catalog} entry={entry} />
        <CircleMenu key={entry.circleId} eventId={event.id} entry={entry} block={block} />
      </ScreenHeader>
      <ScreenContent key={entry.participationId}>
        <CircleSummary
          event={event}
          entry={entry}
          viewerParams={{ eventId: event.id, participationId: entry.participationId }}
        />
        <OtherDayLinks catalog={catalog} entry={entry} />
        <ChecklistErrorNotice eventId={event.id} />
        <CheckPanel eventId={event.id} participationId={entry.participationId} />
        {block ? <BlockedCirclePanel block={block} /> : <CircleContent eventId={event.id} entry={entry} />}
      </ScreenContent>
      <CircleFooter eventId={event.id} entry={entry} />
    </Screen>
  );
}
