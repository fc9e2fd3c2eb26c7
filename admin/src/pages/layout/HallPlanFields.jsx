import { countCodePoints } from '@meguri/common/text';
import { createTextRules } from '@meguri/common/validationRules';
import { PlusIcon, Trash2Icon } from 'lucide-react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CheckboxField from '../../components/forms/CheckboxField';
import IntegerField from '../../components/forms/IntegerField';
import RequiredField from '../../components/forms/RequiredField';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import {
  AISLE_WIDTH_RANGE,
  BLOCKS_PER_ROW_RANGE,
  MAX_BLOCK_COUNT,
  MAX_BLOCK_LABEL_LENGTH,
  MAX_HALL_NAME_LENGTH,
  TABLE_COUNT_RANGE,
} from '../../constants/limits';
import { countBlocks, DEFAULT_BLOCK_GROUP, splitBlockLabels } from '../../utils/hallPlanForm';

export default function HallPlanFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'blockGroups' });
  const blockCount = countBlocks(useWatch({ name: 'blockGroups' }));
  const hallRules = createTextRules(t, { isRequired: true, maxLength: MAX_HALL_NAME_LENGTH });

  function validateLabels(text) {
    const labels = splitBlockLabels(text);
    if (labels.length === 0) return t('validation.required');
    const hasLongLabel = labels.some((label) => countCodePoints(label) > MAX_BLOCK_LABEL_LENGTH);
    return !hasLongLabel || t('generator.labelTooLong', { maxLength: MAX_BLOCK_LABEL_LENGTH });
  }

  return (
    <div className="space-y-4">
      <RequiredField name="hall" rules={hallRules} label={t('generator.hall')} />
      {fields.map(({ id }, index) => (
        <div key={id} className="flex items-start gap-3">
          <RequiredField
            name={`blockGroups.${index}.labels`}
            rules={{ validate: validateLabels }}
            label={t('generator.labels')}
            hint={t('generator.labelsHint')}
            className="flex-1"
          />
          <IntegerField
            name={`blockGroups.${index}.tableCount`}
            range={TABLE_COUNT_RANGE}
            label={t('generator.tableCount')}
            className="w-24"
          />
          {fields.length > 1 && (
            <IconButton
              icon={Trash2Icon}
              label={t('generator.removeGroup')}
              className="mt-7 -ml-2"
              onClick={() => remove(index)}
            />
          )}
        </div>
      ))}
      {blockCount > MAX_BLOCK_COUNT && (
        <Notice tone="danger">
          {t('generator.tooManyBlocks', { maxCount: MAX_BLOCK_COUNT, blockCount })}
        </Notice>
      )}
      <Button isSmall icon={PlusIcon} onClick={() => append(DEFAULT_BLOCK_GROUP)}>
        {t('generator.addGroup')}
      </Button>
      <IntegerField name="blocksPerRow" range={BLOCKS_PER_ROW_RANGE} label={t('generator.blocksPerRow')} />
      <div className="grid grid-cols-2 gap-3">
        <IntegerField name="aisleWidth" range={AISLE_WIDTH_RANGE} label={t('generator.aisleWidth')} />
        <IntegerField
          name="crossAisleWidth"
          range={AISLE_WIDTH_RANGE}
          label={t('generator.crossAisleWidth')}
        />
      </div>
      <CheckboxField name="hasSides" label={t('generator.hasSides')} />
    </div>
  );
}
