@tailwind base;
@tailwind components;
@tailwind utilities;

/* AppText variants. They precede the utilities, so `text-red` or `font-bold` overrides them. */
@layer components {
  .type-title {
    @apply text-[26px] font-bold leading-[32px] tracking-[-0.4px] text-foreground;
  }
  .type-detail-title {
    @apply text-[20px] font-bold leading-[25px] tracking-[-0.3px] text-foreground;
  }
  .type-card-title {
    @apply text-[17px] font-bold leading-[22px] tracking-[-0.2px] text-foreground;
  }
  .type-row-title {
    @apply text-[16px] font-semibold leading-[21px] text-foreground;
  }
  .type-body {
    @apply text-[16px] leading-[22px] text-foreground;
  }
  .type-label {
    @apply text-[14px] font-semibold leading-[19px] text-foreground;
  }
  .type-meta {
    @apply text-[14px] leading-[19px] text-muted;
  }
  .type-caption {
    @apply text-[12px] leading-[16px] text-muted;
  }
  .type-overline {
    @apply text-[12px] font-semibold uppercase leading-[16px] tracking-[0.8px] text-muted;
  }
  .type-count {
    @apply text-[22px] font-bold leading-[27px] text-foreground;
  }
}
