CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `bookmarks_page` ON `bookmarks` (`page_id`);--> statement-breakpoint
CREATE TABLE `clips` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`w` real NOT NULL,
	`h` real NOT NULL,
	`image_path` text NOT NULL,
	`from_doc_id` text NOT NULL,
	`from_page_id` text NOT NULL,
	`source_rect` text NOT NULL,
	`source_label` text NOT NULL,
	`role` text NOT NULL,
	`is_wide` integer NOT NULL,
	`first_clip_id` text,
	`passage_clip_id` text,
	`question_number` integer,
	`answer` text,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `clips_page` ON `clips` (`page_id`);--> statement-breakpoint
CREATE TABLE `links` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`w` real NOT NULL,
	`h` real NOT NULL,
	`target_doc_id` text NOT NULL,
	`target_page_id` text NOT NULL,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `links_page` ON `links` (`page_id`);--> statement-breakpoint
CREATE TABLE `masks` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`w` real NOT NULL,
	`h` real NOT NULL,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `masks_page` ON `masks` (`page_id`);--> statement-breakpoint
CREATE TABLE `memos` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`w` real NOT NULL,
	`h` real NOT NULL,
	`text` text NOT NULL,
	`color` text NOT NULL,
	`font_size` real NOT NULL,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `memos_page` ON `memos` (`page_id`);--> statement-breakpoint
CREATE TABLE `strokes` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`tool` text NOT NULL,
	`color` text NOT NULL,
	`width` real NOT NULL,
	`points` blob NOT NULL,
	`omr_session_id` text,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `strokes_page` ON `strokes` (`page_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `lecture_links` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`title` text NOT NULL,
	`url` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lecture_links_document` ON `lecture_links` (`document_id`);--> statement-breakpoint
CREATE TABLE `outline_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`target_page_id` text NOT NULL,
	`title` text NOT NULL,
	`depth` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `outline_entries_document` ON `outline_entries` (`document_id`);--> statement-breakpoint
CREATE TABLE `file_chunks` (
	`path` text PRIMARY KEY NOT NULL,
	`hashes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `page_chunks` (
	`id` text PRIMARY KEY NOT NULL,
	`page_version` integer NOT NULL,
	`hashes` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `remote_changes` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`revision` integer NOT NULL,
	`title` text,
	`content` text NOT NULL,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `staged_strokes` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`tool` text NOT NULL,
	`color` text NOT NULL,
	`width` real NOT NULL,
	`points` blob NOT NULL,
	`omr_session_id` text
);
--> statement-breakpoint
CREATE TABLE `sync_accounts` (
	`account_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`sync_epoch` text,
	`cursor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `synced_records` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`synced_version` integer DEFAULT 0 NOT NULL,
	`pending_mutation` text,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`folder_id` text,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`page_count` integer NOT NULL,
	`file_path` text,
	`thumb_path` text,
	`source_paper_id` text,
	`conflict_source_id` text,
	`reading_position` text,
	`last_opened_at` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `documents_folder` ON `documents` (`folder_id`);--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `pages` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`index` integer NOT NULL,
	`source` text NOT NULL,
	`source_doc_id` text,
	`file_path` text,
	`source_page_index` integer,
	`template_id` text,
	`size` text,
	`width` real NOT NULL,
	`height` real NOT NULL,
	`background_color` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pages_document_order` ON `pages` (`document_id`,`index`);--> statement-breakpoint
CREATE INDEX `pages_file` ON `pages` (`file_path`,`source_page_index`);--> statement-breakpoint
CREATE TABLE `omr_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`document_id` text,
	`page_ranges` text NOT NULL,
	`question_count` integer NOT NULL,
	`choice_count` integer NOT NULL,
	`first_question_number` integer NOT NULL,
	`numeric_question_numbers` text NOT NULL,
	`duration_sec` integer,
	`answer_key` text,
	`question_points` text,
	`explanation_document_id` text,
	`error_note_id` text,
	`answers` text NOT NULL,
	`digit_marks` text NOT NULL,
	`mark_durations_ms` text NOT NULL,
	`flagged_indexes` text NOT NULL,
	`manual_grades` text NOT NULL,
	`section_key` text,
	`question_locations` text NOT NULL,
	`started_at` integer NOT NULL,
	`submitted_at` integer,
	`submitted_by` text,
	`score` integer,
	`state` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `page_search_filters` (
	`page_text_id` integer PRIMARY KEY NOT NULL,
	`bits` blob NOT NULL,
	FOREIGN KEY (`page_text_id`) REFERENCES `page_texts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `page_search_keys` (
	`page_text_id` integer PRIMARY KEY NOT NULL,
	`search_key` text NOT NULL,
	FOREIGN KEY (`page_text_id`) REFERENCES `page_texts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `page_texts` (
	`id` integer PRIMARY KEY NOT NULL,
	`file_path` text NOT NULL,
	`source_page_index` integer NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `page_texts_page` ON `page_texts` (`file_path`,`source_page_index`);--> statement-breakpoint
CREATE TABLE `catalogue_versions` (
	`entity_tag` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `past_papers` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL,
	`is_published` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_downloads` (
	`id` text PRIMARY KEY NOT NULL,
	`paper_id` text NOT NULL,
	`file_kind` text NOT NULL,
	`title` text NOT NULL,
	`folder_name` text NOT NULL,
	`entity_tag` text
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`version` integer NOT NULL,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `review_ratings` (
	`id` text PRIMARY KEY NOT NULL,
	`clip_id` text NOT NULL,
	`grade` text NOT NULL,
	`rated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `review_ratings_clip` ON `review_ratings` (`clip_id`,`rated_at`);--> statement-breakpoint
CREATE TABLE `thumbnails` (
	`page_id` text PRIMARY KEY NOT NULL,
	`path` text NOT NULL,
	`used_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `thumbnails_used` ON `thumbnails` (`used_at`);