import broccoli from '../../assets/cutouts/broccoli.webp';
import carrot from '../../assets/cutouts/carrot.webp';
import cucumber from '../../assets/cutouts/cucumber.webp';
import garlic from '../../assets/cutouts/garlic.webp';
import ginger from '../../assets/cutouts/ginger.webp';
import kangkung from '../../assets/cutouts/kangkung.webp';
import lime from '../../assets/cutouts/lime.webp';
import longBean from '../../assets/cutouts/long-bean.webp';
import longBrinjal from '../../assets/cutouts/long-brinjal.webp';
import redChilli from '../../assets/cutouts/red-chilli.webp';
import redOnion from '../../assets/cutouts/red-onion.webp';
import shiitake from '../../assets/cutouts/shiitake.webp';
import siewPakChoy from '../../assets/cutouts/siew-pak-choy.webp';
import sweetCorn from '../../assets/cutouts/sweet-corn.webp';
import tomato from '../../assets/cutouts/tomato.webp';
import yellowCapsicum from '../../assets/cutouts/yellow-capsicum.webp';

export const cutouts = {
  broccoli,
  carrot,
  cucumber,
  garlic,
  ginger,
  kangkung,
  lime,
  'long-bean': longBean,
  'long-brinjal': longBrinjal,
  'red-chilli': redChilli,
  'red-onion': redOnion,
  shiitake,
  'siew-pak-choy': siewPakChoy,
  'sweet-corn': sweetCorn,
  tomato,
  'yellow-capsicum': yellowCapsicum,
};

export type CutoutName = keyof typeof cutouts;
