/** Returns the thumbnail URL of an uploaded image: `/media/NAME.png` has `/media/thumbnails/NAME.jpg`. */
export function getThumbnailUrl(imageUrl) {
  return imageUrl.replace(/^\/media\/([\w-]+)\.\w+$/, '/media/thumbnails/$1.jpg');
}
