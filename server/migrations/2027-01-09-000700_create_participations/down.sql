DROP TABLE products, placements, participations;
