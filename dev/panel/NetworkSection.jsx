import SwitchRow from '@meguri/mobile/src/components/SwitchRow';
import { SLOW_DELAY_MS } from '../fake-api/networkSwitches';
import PanelSection from './PanelSection';

const SWITCHES = [
  { name: 'isSlow', icon: 'clock', label: `Slow (${SLOW_DELAY_MS / 1000} s)` },
  { name: 'isOffline', icon: 'wifi-off', label: 'Offline' },
  { name: 'refusesRequests', icon: 'slash', label: 'Refuse with 422' },
];

export default function NetworkSection({ switches, onChange }) {
  return (
    <PanelSection title="Network" description="Applies to every API request of the app.">
      {SWITCHES.map(({ name, icon, label }) => (
        <SwitchRow
          key={name}
          icon={icon}
          label={label}
          value={Boolean(switches[name])}
          onChange={(value) => onChange({ ...switches, [name]: value })}
        />
      ))}
    </PanelSection>
  );
}
