@tailwind base;
@tailwind components;

/* As in Yoga. A browser would not shrink text below its longest word. */
.flex-1,
.shrink {
  min-width: 0;
}

@tailwind utilities;
