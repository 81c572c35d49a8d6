export interface VideoServices {}
