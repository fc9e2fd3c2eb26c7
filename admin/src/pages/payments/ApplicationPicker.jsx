import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import ApplicationBadges from '../../components/applications/ApplicationBadges';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import SearchBox from '../../components/SearchBox';
import Skeleton from '../../components/Skeleton';
import { getOutstandingYen } from '../../utils/applications';
import { joinCaption } from '../../utils/text';

function ApplicationOption({ application, name, caption, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <label className="flex cursor-pointer flex-wrap items-center gap-3 rounded-xl border px-4 py-2.5 has-checked:border-action has-checked:bg-tint/40">
      <input type="radio" name="application" {...inputProps} />
      <span className="min-w-0 flex-1 basis-32 wrap-anywhere">
        <strong className="block font-semibold">{name || t('common.erased')}</strong>
        <span className="caption">{caption}</span>
      </span>
      <ApplicationBadges application={application} />
      <span className="font-display font-semibold">
        {formatYen(getOutstandingYen(application) || application.feeYen)}
      </span>
    </label>
  );
}

/**
 * Lists the applications of `query`. `referenced` comes first: it is the `StatementApplication` that a deposit's
 * reference names, which can belong to another event.
 */
export default function ApplicationPicker({ query, referenced, searchText, selectedId, onSearch, onSelect }) {
  const { t } = useTranslation();

  function renderOption(application, name, caption) {
    return (
      <ApplicationOption
        key={application.id}
        application={application}
        name={name}
        caption={caption}
        checked={selectedId === application.id}
        onChange={() => onSelect(application.id)}
      />
    );
  }

  function renderCandidates({ applications }) {
    if (applications.length === 0 && (searchText || !referenced))
      return <Notice>{t('deposits.noCandidates')}</Notice>;
    return applications
      .filter(({ id }) => id !== referenced?.id)
      .map((application) => {
        const { name, repName, repNameKana } = application.snapshot;
        return renderOption(application, name, joinCaption(repName, repNameKana, application.paymentRef));
      });
  }

  return (
    <>
      <SearchBox label={t('applications.search')} value={searchText} onChange={onSearch} />
      <div role="radiogroup" aria-label={t('applications.title')} className="space-y-2">
        {referenced && renderOption(referenced, referenced.circleName, referenced.eventName)}
        <QueryView query={query} skeleton={<Skeleton count={3} />}>
          {renderCandidates}
        </QueryView>
      </div>
    </>
  );
}
