import { formatDate } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import ListRow from './ListRow';

/**
 * A `ListRow` for the product list of one day at an event.
 * @param {{participation: import('@meguri/common/schema').OwnParticipation}} props
 */
export default function ParticipationRow({ participation: { eventName, date, productCount }, ...rowProps }) {
  const { t, i18n } = useTranslation();
  const description = `${formatDate(date, i18n.language)} · ${t('productList.count', { count: productCount })}`;
  return <ListRow icon="tag" label={eventName} description={description} {...rowProps} />;
}
