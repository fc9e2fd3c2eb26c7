export default function DocumentTitle({ title }) {
  return <title>{`${title} · Meguri`}</title>;
}
