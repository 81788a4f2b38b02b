import { EventEmitter } from 'expo';
import { useState } from 'react';

export { View as VideoView } from 'react-native';

const players = [];

export const newestPlayer = () => players.at(-1);

class Player extends EventEmitter {
    status = 'loading';
    playing = false;
    duration = 0;

    play() {
        this.playing = true;
    }

    pause() {
        this.playing = false;
    }

    become(status) {
        this.status = status;
        this.emit('statusChange', { status });
    }
}

export function useVideoPlayer(source, setUp) {
    const [player] = useState(() => {
        players.push(new Player());
        setUp(newestPlayer());
        return newestPlayer();
    });
    return player;
}
