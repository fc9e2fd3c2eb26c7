import { getThumbnailUrl } from '@meguri/common/media';
import { DownloadIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ConfirmButton from '../../components/dialogs/ConfirmButton';
import Notice from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { dismissReport, takeDownContent } from '../../services/reports';
import { joinCaption } from '../../utils/text';

/**
 * A report can outlive its files: the server keeps them only while it is open.
 * Videos are not transcoded, so a browser without the codec needs the download link.
 */
function ReportedMedia({ imageUrls, videoUrl }) {
  const { t } = useTranslation();
  const [failedUrls, setFailedUrls] = useState([]);
  const addFailedUrl = (url) => setFailedUrls((urls) => [...urls, url]);
  return (
    <>
      <div className="flex flex-wrap gap-2 empty:hidden">
        {imageUrls.map(
          (url, index) =>
            !failedUrls.includes(url) && (
              <a key={index} href={url} target="_blank" rel="noreferrer">
                <img
                  src={getThumbnailUrl(url)}
                  alt={t('reports.image', { number: index + 1 })}
                  loading="lazy"
                  className="h-32 rounded-lg object-contain"
                  onError={() => addFailedUrl(url)}
                />
              </a>
            ),
        )}
        {videoUrl && !failedUrls.includes(videoUrl) && (
          <video
            src={videoUrl}
            controls
            preload="metadata"
            className="h-32 rounded-lg"
            onError={() => addFailedUrl(videoUrl)}
          />
        )}
      </div>
      {failedUrls.length > 0 && <Notice tone="warning">{t('reports.mediaUnavailable')}</Notice>}
      {videoUrl && (
        <a download href={videoUrl} className="link flex items-center gap-1.5 self-start">
          <DownloadIcon size={16} />
          {t('reports.downloadVideo')}
        </a>
      )}
    </>
  );
}

/** @param {{content: import('@meguri/common/schema').ReportedContent, showsMedia: boolean}} props */
function ReportedContent({ content: { title, text, imageUrls, videoUrl }, showsMedia }) {
  return (
    <blockquote className="flex flex-col gap-3 rounded-xl bg-fill p-4 whitespace-pre-line">
      {title && <p className="font-semibold">{title}</p>}
      {text && <p>{text}</p>}
      {showsMedia && <ReportedMedia imageUrls={imageUrls} videoUrl={videoUrl} />}
    </blockquote>
  );
}

/** @param {{report: import('@meguri/common/schema').Report}} props */
export default function ReportItem({ report }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { id, status, targetType, content } = report;
  const erasedName = t('common.erased');
  const subject = t(`reports.targets.${targetType}`, {
    circle: report.circleName ?? erasedName,
    author: report.authorName ?? erasedName,
  });

  return (
    <article className="space-y-3 p-4 wrap-anywhere">
      <header className="flex flex-wrap items-center gap-2">
        <Badge tone="danger">{t(`reports.reasons.${report.reason}`)}</Badge>
        <h2 className="text-base">{subject}</h2>
      </header>
      {content ? (
        <ReportedContent content={content} showsMedia={status !== 'taken_down'} />
      ) : (
        <Notice>{t('reports.contentErased')}</Notice>
      )}
      <footer className="flex flex-wrap items-center justify-end gap-2">
        <div className="min-w-0 flex-1 basis-64">
          {report.details && <p className="whitespace-pre-line">{report.details}</p>}
          <p className="caption">
            {joinCaption(
              t('reports.reportedBy', { name: report.reporterName ?? erasedName }),
              formatTimestamp(report.createdAt),
            )}
          </p>
        </div>
        {status === 'open' ? (
          <>
            <ConfirmButton
              isSmall
              textKey="reports.dismiss"
              textValues={{ subject }}
              sendRequest={(api) => dismissReport(api, id)}
            />
            <ConfirmButton
              isSmall
              isDestructive
              variant="danger"
              textKey="reports.takeDown"
              textValues={{ subject, context: targetType }}
              sendRequest={(api) => takeDownContent(api, id)}
            />
          </>
        ) : (
          <p className="caption max-sm:w-full">
            {joinCaption(
              t(`reports.statuses.${status}`),
              report.resolvedByName,
              formatTimestamp(report.resolvedAt),
            )}
          </p>
        )}
      </footer>
    </article>
  );
}
