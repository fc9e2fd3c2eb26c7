DROP TABLE taken_down_images;
