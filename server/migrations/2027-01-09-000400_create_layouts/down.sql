DROP TABLE landmarks, spaces;
