/** A page's actions, which stay at the bottom of the window while the page scrolls. */
export default function StickyBar(props) {
  return (
    <div className="sticky bottom-0 -mx-1 bg-linear-to-t from-page from-70% px-1 py-4">
      <div className="card flex flex-wrap items-center gap-2 p-3 shadow-lg" {...props} />
    </div>
  );
}
