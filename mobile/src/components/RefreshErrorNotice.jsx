import ErrorNotice from './ErrorNotice';

/** Says why stored data is not current, unless `OfflineBanner` already does. */
export default function RefreshErrorNotice({ error, ...noticeProps }) {
  return error?.isRetryable ? null : <ErrorNotice error={error} {...noticeProps} />;
}
