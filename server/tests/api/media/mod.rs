mod images;
mod storage;
mod take_downs;
mod videos;
