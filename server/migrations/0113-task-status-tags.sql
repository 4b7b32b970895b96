-- The values of STATUS_TAGS in src/modules/tasks/search.ts.
UPDATE search_entries
SET tokens = tokens || CASE status WHEN 'todo' THEN 1 WHEN 'in_progress' THEN 2 ELSE 3 END
FROM tasks WHERE record_type = 'task' AND record_id = tasks.id;
