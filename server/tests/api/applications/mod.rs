mod decisions;
mod drafts;
mod payments;
mod submission;
mod table;
