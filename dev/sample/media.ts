export interface SampleMoment {
  daysAgo: number;
  /** On a 24-hour clock. */
  time: string;
}

/** Drawn in code, and spoken by the Flite synthesiser. */
export const MEDIA: (SampleMoment & { title: string; name: string; asset: number })[] = [
  {
    daysAgo: 100,
    time: "08:45",
    title: "An idea for Heron",
    name: "library-idea.mp3",
    asset: require("./media/library-idea.mp3"),
  },
  {
    daysAgo: 84,
    time: "16:20",
    title: "Advice from Frank",
    name: "garden-advice.mp3",
    asset: require("./media/garden-advice.mp3"),
  },
  {
    daysAgo: 44,
    time: "08:25",
    title: "After a run with Tom",
    name: "after-the-run.mp3",
    asset: require("./media/after-the-run.mp3"),
  },
  {
    daysAgo: 1,
    time: "08:30",
    title: "Thinking about Edinburgh",
    name: "moving.mp3",
    asset: require("./media/moving.mp3"),
  },
  {
    daysAgo: 88,
    time: "17:10",
    title: "Beans from Frank",
    name: "seed-packet.jpg",
    asset: require("./media/seed-packet.jpg"),
  },
  {
    daysAgo: 60,
    time: "17:30",
    title: "The tram in Alfama, Lisbon",
    name: "tram.jpg",
    asset: require("./media/tram.jpg"),
  },
  {
    daysAgo: 59,
    time: "14:50",
    title: "Tiles in Lisbon",
    name: "tiles.jpg",
    asset: require("./media/tiles.jpg"),
  },
  {
    daysAgo: 21,
    time: "20:05",
    title: "The teapot for Mum",
    name: "teapot.jpg",
    asset: require("./media/teapot.jpg"),
  },
  {
    daysAgo: 2,
    time: "13:10",
    title: "Poster at Helen's studio",
    name: "open-studio.jpg",
    asset: require("./media/open-studio.jpg"),
  },
  {
    daysAgo: 79,
    time: "20:15",
    title: "Train from Lisbon to Porto",
    name: "train-tickets.pdf",
    asset: require("./media/train-tickets.pdf"),
  },
  {
    daysAgo: 13,
    time: "17:40",
    title: "Sunset at Whitby with Dad",
    name: "harbour.webm",
    asset: require("./media/harbour.webm"),
  },
];
