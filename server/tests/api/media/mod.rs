mod images;
mod storage;
mod videos;
