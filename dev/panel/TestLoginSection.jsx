import AppText from '@meguri/mobile/src/components/AppText';
import { TEST_LOGINS } from '../testLogins.mjs';
import PanelSection from './PanelSection';

export default function TestLoginSection() {
  return (
    <PanelSection title="Test logins" description={`Password: ${TEST_LOGINS.attendee.password}`}>
      {Object.values(TEST_LOGINS).map(({ email }) => (
        <AppText key={email} selectable>
          {email}
        </AppText>
      ))}
    </PanelSection>
  );
}
