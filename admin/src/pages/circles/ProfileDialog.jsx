import { createEditedFieldPicker } from '@meguri/common/changedFields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormDialog from '../../components/dialogs/FormDialog';
import QueryDialog from '../../components/dialogs/QueryDialog';
import Field from '../../components/forms/Field';
import ImageField from '../../components/forms/ImageField';
import { MAX_LINK_COUNT } from '../../constants/limits';
import { useProfile } from '../../hooks/useCircles';
import { updateProfile } from '../../services/circles';
import { splitLines } from '../../utils/text';

export default function ProfileDialog({ participation: { circleId, name }, onClose }) {
  const { t } = useTranslation();
  const query = useProfile(circleId);
  const [pickEditedFields] = useState(createEditedFieldPicker);
  const dialogProps = { title: name, description: t('circles.profileHint'), onClose };

  function saveProfile(api, values) {
    const changes = pickEditedFields({ ...values, links: splitLines(values.links) }, query.data);
    return updateProfile(api, circleId, changes);
  }

  return (
    <QueryDialog query={query} {...dialogProps}>
      {({ bio, links, iconUrl }) => (
        <FormDialog
          {...dialogProps}
          defaultValues={{ bio, links: links.join('\n'), iconUrl }}
          sendRequest={saveProfile}
        >
          <ImageField name="iconUrl" purpose="icon" label={t('circles.icon')} previewClassName="w-16" />
          <Field name="bio" rows={5} label={t('circles.bio')} />
          <Field
            name="links"
            rows={3}
            label={t('circles.links')}
            hint={t('circles.linksHint', { maxCount: MAX_LINK_COUNT })}
          />
        </FormDialog>
      )}
    </QueryDialog>
  );
}
