DROP TABLE shopping_items;
DROP TABLE checks;
