import CutImage from './CutImage';

/** A circle's cut, name and caption in a table row. With `onClick`, the name is a button. */
export default function CircleCell({ cutUrl, name, caption, onClick }) {
  return (
    <div className="flex items-center gap-3">
      <CutImage url={cutUrl} name={name} className="w-9" />
      <div className="min-w-0">
        {onClick ? (
          <button type="button" className="link text-left" onClick={onClick}>
            {name}
          </button>
        ) : (
          <p className="font-semibold">{name}</p>
        )}
        <p className="caption">{caption}</p>
      </div>
    </div>
  );
}
