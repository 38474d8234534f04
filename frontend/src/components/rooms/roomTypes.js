export const ROOM_TYPES = {
  canvas: { title: 'Shared canvas', icon: 'brush', tone: 'blue' },
  race: { title: 'Race', icon: 'flag', tone: 'orange' },
  public: { title: 'Public room', icon: 'earth', tone: 'green' },
};
