import AppText from './AppText';

/** A longer name uses smaller type, so that the content below it stays on the first screen. */
const LONG_NAME_LENGTH = 20;

export default function CircleNameHeading({ name, color }) {
  return (
    <AppText
      role="heading"
      variant={name.length > LONG_NAME_LENGTH ? 'subheading' : 'title'}
      color={color}
      selectable
    >
      {name}
    </AppText>
  );
}
