DROP TABLE artwork_images, artworks, circles;
