mod access;
mod circle_lists;
mod command;
mod halls;
mod landmarks;
mod layouts;
mod reimports;
mod stale_previews;
