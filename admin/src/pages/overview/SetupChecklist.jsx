import { clsx } from 'clsx';
import { ArrowRightIcon, CheckIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';

function SetupStep({ step: { name, pageName, problems, isDone }, stepNumber, isNext }) {
  const { t } = useTranslation();
  return (
    <li
      aria-current={isNext && 'step'}
      className="flex flex-wrap items-center gap-x-4 gap-y-2 border-t py-4 last:pb-0"
    >
      <span
        className={clsx(
          'grid size-8 shrink-0 place-items-center self-start rounded-full font-display font-bold',
          isDone ? 'bg-tint text-action' : 'border-2 text-text-secondary',
          isNext && 'border-action',
        )}
      >
        {isDone ? <CheckIcon size={16} role="img" aria-label={t('overview.stepDone')} /> : stepNumber}
      </span>
      <div className="flex-1 basis-44">
        <h3 className="text-base">{t(`overview.steps.${name}.title`)}</h3>
        <p className="text-text-secondary">{t(`overview.steps.${name}.description`)}</p>
        <div className="mt-2 flex flex-wrap gap-1.5 empty:hidden">
          {problems.map((problem) => (
            <Badge key={problem} tone="warning">
              {t(`overview.problems.${problem}`)}
            </Badge>
          ))}
        </div>
      </div>
      {pageName && (
        <Button to={pageName} isSmall variant={isNext ? 'primary' : 'plain'} className="ml-auto">
          {t(`${pageName}.title`)}
          <ArrowRightIcon size={16} />
        </Button>
      )}
    </li>
  );
}

export default function SetupChecklist({ steps }) {
  const { t } = useTranslation();
  const nextStep = steps.find((step) => !step.isDone);
  const progress = { doneCount: steps.filter((step) => step.isDone).length, stepCount: steps.length };
  return (
    <Card title={t('overview.checklist')} description={t('overview.progress', progress)}>
      <ol>
        {steps.map((step, index) => (
          <SetupStep key={step.name} step={step} stepNumber={index + 1} isNext={step === nextStep} />
        ))}
      </ol>
    </Card>
  );
}
