-- True for an image whose digest is in taken_down_images, so that saving a record refuses it without reading its file.
ALTER TABLE media ADD COLUMN taken_down boolean NOT NULL DEFAULT false;
