import type { ExampleTopic } from "@/protocol/suggestions";

const list = (text: string): string[] => text.trim().split(/\s*[,\n]\s*/);

/** Each is longer than the largest count, so that Regenerate always has something new. */
export const SAMPLE_LISTS: Record<ExampleTopic, string[]> = {
  "board games": list(`
    Catan, Ticket to Ride, Azul, Carcassonne, Pandemic, 7 Wonders, Codenames, Splendor, Wingspan
    Dixit, Patchwork, Jaipur, Hive, Dominion, Scrabble, Chess, Cascadia, King of Tokyo, Sushi Go!
    Kingdomino, Terraforming Mars, Scythe, Root, Everdell, Agricola, Backgammon, Go, Risk, Clue
    Monopoly, Blokus, Santorini, Sagrada, Love Letter, Hanabi, The Crew, Just One, Decrypto, Coup
    Mysterium, Forbidden Island, Small World, Takenoko, Camel Up, Power Grid, Concordia, Qwirkle
    Spirit Island, Gloomhaven, Rummikub, Mancala, Battleship, Yahtzee, Boggle, Lost Cities
    Stone Age, Tsuro, Calico, Ark Nova, Labyrinth`),
  "dinner ideas": list(`
    Tacos, Ramen, Mushroom risotto, Pad thai, Margherita pizza, Chicken curry, Falafel wraps
    Lasagne, Bibimbap, Fish and chips, Shakshuka, Pho, Burgers, Paella, Dumplings, Greek salad
    Chili con carne, Sushi, Roast chicken, Dal and rice, Carbonara, Fajitas, Fried rice, Gnocchi
    Jollof rice, Minestrone, Poke bowl, Moussaka, Enchiladas, Teriyaki salmon, Ratatouille, Laksa
    Shepherd's pie, Biryani, Mac and cheese, Katsu curry, Souvlaki, Quesadillas, Goulash, Tagine
    Omelette, Pesto pasta, Bánh mì, Stuffed peppers, Jambalaya, Pierogi, Mapo tofu, Quiche
    Baked potatoes, Meatballs, Arepas, Hot pot, Caesar salad, Lentil soup, Okonomiyaki`),
  "movie night": list(`
    Back to the Future, Spirited Away, Jurassic Park, The Princess Bride, Knives Out, Toy Story
    Inception, Paddington 2, The Matrix, Amélie, Jaws, Groundhog Day, Coco, Parasite, Casablanca
    Raiders of the Lost Ark, Arrival, Ratatouille, The Truman Show, Alien, Singin' in the Rain
    Mad Max: Fury Road, WALL-E, Ocean's Eleven, My Neighbor Totoro, Interstellar, Clueless, Up
    School of Rock, Rear Window, The Martian, Shrek, Hot Fuzz, La La Land, Ghostbusters, Rocky
    The Incredibles, Notting Hill, 12 Angry Men, Moana, Die Hard, Hidden Figures, Star Wars
    Some Like It Hot, The Iron Giant, Whiplash, Mean Girls, Apollo 13, Seven Samurai, Dune
    Home Alone, Roman Holiday, Fargo, The Lion King, Little Women`),
  "weekend plans": list(`
    Picnic in the park, Go for a hike, Visit a museum, Bake bread, Farmers market, Bike ride
    Bowling, Karaoke, Beach day, Pottery class, Escape room, Stargazing, Flea market, Mini golf
    Host a brunch, See live music, Go swimming, Botanical garden, Road trip, Camping, Ice skating
    Jigsaw puzzle, Climbing gym, Comedy club, Kayaking, Photo walk, Volunteer, Visit the zoo
    Try a new café, Movie marathon, Plant some herbs, Barbecue, Browse a bookshop, Pub quiz
    Watch the sunrise, Art gallery, Fly a kite, Dance class, Spa day at home, Pick fruit
    Play tennis, See a play, Geocaching, Make fresh pasta, Visit the aquarium, Train day trip
    Paint a picture, Birdwatching, Board game night, Visit family, Watch a local match, Arcade
    Yoga outdoors, Build a blanket fort, Sleep in`),
};
