DROP TABLE statement_rows, statement_mappings;
