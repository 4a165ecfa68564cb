ALTER TABLE `omr_sessions` ADD `question_locations` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `omr_sessions` DROP COLUMN `section_page_ids`;