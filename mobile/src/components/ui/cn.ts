import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names. Of two that conflict, the later wins. */
export const cn = (...classes: ClassValue[]): string => twMerge(clsx(classes));

/** On a wide screen, content keeps to a column in the middle. */
export const COLUMN = "w-full max-w-content self-center";
