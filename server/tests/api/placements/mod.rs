mod assignment;
mod automatic;
mod files;
mod publishing;
