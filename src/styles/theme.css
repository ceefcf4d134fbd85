/* A phone picks a weight by family name, so each weight is a family. The names are those in fonts.ts. */
@theme {
  --font-sans: 'PlexSans';
  --font-sans-medium: 'PlexSansMedium';
  --font-sans-semibold: 'PlexSansSemiBold';
  --font-mono: 'PlexMono';
}

/* An `-ink` token is its colour's shade for text, with a contrast of at least 4.5 on the background. */
@layer theme {
  :root {
    @variant light {
      --color-background: #f8f7f3;
      --color-card: #fdfcf9;
      --color-foreground: #3d3833;
      --color-muted-foreground: #6d6860;
      --color-muted: #e8e5dd;
      --color-subtle: #f0eee8;
      --color-border: #d4cfc4;
      --color-outline: #908a7f;
      --color-accent: #d97d2f;
      --color-accent-ink: #9e5010;
      --color-on-accent: #151313;
      --color-error: #c54a3a;
      --color-error-ink: #ad392b;
      --color-success: #5a8a35;
      --color-success-ink: #446c26;
      --color-info: #3a7ab8;
      --color-info-ink: #2b6399;
    }

    @variant dark {
      --color-background: #151313;
      --color-card: #1c1b1a;
      --color-foreground: #cdccc3;
      --color-muted-foreground: #b6b4ab;
      --color-muted: #403e3c;
      --color-subtle: #262423;
      --color-border: #393836;
      --color-outline: #706d68;
      --color-accent: #d97d2f;
      --color-accent-ink: #e38f47;
      --color-on-accent: #151313;
      --color-error: #d98678;
      --color-error-ink: #d98678;
      --color-success: #81af6c;
      --color-success-ink: #81af6c;
      --color-info: #5aa9d9;
      --color-info-ink: #5aa9d9;
    }
  }
}
